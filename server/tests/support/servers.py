"""Real server processes on free loopback ports, for tests and benchmarks."""

import asyncio
import inspect
import os
import secrets
import signal
import socket
import sysconfig
import tempfile
from contextlib import asynccontextmanager, suppress
from dataclasses import dataclass
from pathlib import Path

import httpx
import psutil

ROADCUE_COMMAND = Path(sysconfig.get_path("scripts")) / "roadcue"
SERVER_DIRECTORY = Path(__file__).parents[2]
STARTUP_TIMEOUT_S = 90


@dataclass(frozen=True)
class RunningServer:
    port: int
    pid: int
    jwt_secret: str
    log_path: Path

    @property
    def url(self):
        return f"http://127.0.0.1:{self.port}"

    @property
    def websocket_url(self):
        return f"ws://127.0.0.1:{self.port}/ws"

    def find_workers(self):
        """Return the processes that accept connections."""
        parent = psutil.Process(self.pid)
        workers = [child for child in parent.children() if self._is_accepting(child)]
        return workers or [parent]

    def _is_accepting(self, process):
        with suppress(psutil.Error):
            return any(
                connection.status == psutil.CONN_LISTEN and connection.laddr.port == self.port
                for connection in process.net_connections("tcp")
            )
        return False


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


async def wait_until(condition, timeout_s=30):
    """Poll `condition`, a function or coroutine function, and return its first truthy result."""
    async with asyncio.timeout(timeout_s):
        while True:
            result = condition()
            if result := (await result if inspect.isawaitable(result) else result):
                return result
            await asyncio.sleep(0.05)


@asynccontextmanager
async def run_server(database_url, *, worker_count=1, command=None, **environment):
    """Run `roadcue serve` on a migrated database until the block ends.

    `command` replaces `roadcue serve` and receives the same `--port` and `--workers` options.
    Keyword arguments such as `SMTP_URL=...` become environment variables.
    """
    port = find_free_port()
    jwt_secret = secrets.token_hex(32)
    with tempfile.TemporaryDirectory() as directory:
        log_path = Path(directory) / "server.log"
        with log_path.open("wb") as log_file:
            process = await asyncio.create_subprocess_exec(
                *(command or (ROADCUE_COMMAND, "serve")),
                *("--port", str(port), "--workers", str(worker_count)),
                # Neither a developer's `.env` file nor their exported settings reach the server.
                cwd=directory,
                env={
                    **{name: value for name, value in os.environ.items() if is_inherited(name)},
                    "PYTHONPATH": str(SERVER_DIRECTORY),
                    "DATABASE_URL": database_url,
                    "JWT_SECRET": jwt_secret,
                    **{name: str(value) for name, value in environment.items()},
                },
                stdout=log_file,
                stderr=log_file,
                start_new_session=True,
            )
        server = RunningServer(port, process.pid, jwt_secret, log_path)
        try:
            await wait_for_startup(server, process, worker_count)
            yield server
        finally:
            await stop_process_group(process)


def is_inherited(variable_name):
    return variable_name in ("PATH", "HOME", "USER", "LANG") or variable_name.startswith("PG")


async def wait_for_startup(server, process, worker_count):
    async with httpx.AsyncClient(base_url=server.url, trust_env=False) as client:

        async def is_ready():
            assert process.returncode is None, server.log_path.read_text()
            with suppress(httpx.TransportError):
                response = await client.get("/health")
                return response.is_success and len(server.find_workers()) == worker_count

        await wait_until(is_ready, STARTUP_TIMEOUT_S)


async def stop_process_group(process):
    with suppress(ProcessLookupError, TimeoutError):
        process.terminate()
        await asyncio.wait_for(process.wait(), 20)
    with suppress(ProcessLookupError):
        os.killpg(process.pid, signal.SIGKILL)
    await process.wait()
