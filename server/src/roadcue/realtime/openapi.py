"""Addition of the WebSocket's messages to the OpenAPI document, which FastAPI leaves out."""

from typing import Any

from fastapi import FastAPI
from pydantic import TypeAdapter

from roadcue.realtime.schemas import ClientMessage, ServerMessage


def add_message_schemas(app: FastAPI) -> None:
    generate_route_document = app.openapi

    def generate_document() -> dict[str, Any]:
        document = generate_route_document()
        message_schemas = TypeAdapter(tuple[ClientMessage, ServerMessage]).json_schema(
            ref_template="#/components/schemas/{model}", mode="serialization"
        )["$defs"]
        components = document["components"]
        components["schemas"] = dict(sorted((message_schemas | components["schemas"]).items()))
        return document

    # FastAPI's documented way to extend the document is to replace this method.
    app.openapi = generate_document  # type: ignore[method-assign]
