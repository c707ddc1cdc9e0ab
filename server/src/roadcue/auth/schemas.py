from typing import Annotated, Literal

from pydantic import AfterValidator, BaseModel, BeforeValidator, EmailStr, Field

from roadcue.users.schemas import User
from roadcue.users.text import normalize_text

type MailLanguage = Literal["en", "ru"]


def remove_whitespace(value: object) -> object:
    return "".join(value.split()) if isinstance(value, str) else value


EmailAddress = Annotated[EmailStr, BeforeValidator(normalize_text), AfterValidator(str.casefold)]


class CodeRequest(BaseModel):
    email: EmailAddress
    language: MailLanguage = "en"


class CodeVerification(BaseModel):
    email: EmailAddress
    code: Annotated[str, Field(pattern=r"^[0-9]{6}$"), BeforeValidator(remove_whitespace)]


class GoogleSignIn(BaseModel):
    id_token: str = Field(min_length=1, max_length=4096)


class SignInResult(BaseModel):
    token: str
    user: User
