"""Parsing of the JSON formats against their models."""

from pydantic import BaseModel, ValidationError

from roadcue.errors import CommandError, describe_validation_error


def parse_json_document[ModelT: BaseModel](text: str, model: type[ModelT], name: str) -> ModelT:
    try:
        return model.model_validate_json(text)
    except ValidationError as error:
        raise CommandError(f"not valid {name}: {describe_validation_error(error)}") from error
