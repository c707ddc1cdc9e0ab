"""A loopback stand-in for Google that signs real ID tokens and serves their public key."""

import json
import threading
import time
from contextlib import contextmanager
from http.server import BaseHTTPRequestHandler, HTTPServer

import jwt
from cryptography.hazmat.primitives.asymmetric import rsa
from cryptography.hazmat.primitives.serialization import Encoding, PublicFormat

CLIENT_ID = "roadcue.apps.googleusercontent.com"
KEY_ID = "test-key"


def generate_private_key():
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


PRIVATE_KEY = generate_private_key()


def sign_id_token(private_key=PRIVATE_KEY, **claims):
    defaults = {
        "iss": "https://accounts.google.com",
        "aud": CLIENT_ID,
        "sub": "1001",
        "email": "anna@example.com",
        "email_verified": True,
        "iat": int(time.time()),
        "exp": int(time.time()) + 3600,
    }
    return jwt.encode(
        defaults | claims, jwt.Key.load(private_key, "RS256"), "RS256", headers={"kid": KEY_ID}
    )


class CertificateHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        self.server.request_count += 1
        self.send_response(self.server.status)
        self.end_headers()
        self.wfile.write(self.server.body)

    def log_message(self, *_arguments):
        pass


class FakeCertificateServer(HTTPServer):
    def __init__(self):
        super().__init__(("127.0.0.1", 0), CertificateHandler)
        pem = PRIVATE_KEY.public_key().public_bytes(Encoding.PEM, PublicFormat.SubjectPublicKeyInfo)
        self.url = f"http://127.0.0.1:{self.server_port}/certs"
        self.status = 200
        self.body = json.dumps({KEY_ID: pem.decode()}).encode()
        self.request_count = 0


@contextmanager
def serve_certificates():
    with FakeCertificateServer() as server:
        threading.Thread(target=server.serve_forever, args=[0.01]).start()
        try:
            yield server
        finally:
            server.shutdown()
