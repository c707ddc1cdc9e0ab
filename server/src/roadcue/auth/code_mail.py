"""The mail that carries a sign-in code."""

from email.message import EmailMessage

from roadcue.auth.codes import CODE_LIFETIME_MINUTES
from roadcue.auth.schemas import MailLanguage

SUBJECT_BY_LANGUAGE: dict[MailLanguage, str] = {
    "en": "{code} is your Roadcue code",
    "ru": "{code} — ваш код для входа в Roadcue",
}
BODY_BY_LANGUAGE: dict[MailLanguage, str] = {
    "en": (
        "Your Roadcue sign-in code:\n\n"
        "{code}\n\n"
        "Enter it in the app within {minutes} minutes. It works once.\n\n"
        "If you didn't ask for a code, you can ignore this email.\n"
    ),
    "ru": (
        "Ваш код для входа в Roadcue:\n\n"
        "{code}\n\n"
        "Введите его в приложении в течение {minutes} минут. Код одноразовый.\n\n"
        "Если вы не запрашивали код, просто проигнорируйте это письмо.\n"
    ),
}


def create_code_message(email: str, code: str, language: MailLanguage) -> EmailMessage:
    message = EmailMessage()
    message["To"] = email
    message["Subject"] = SUBJECT_BY_LANGUAGE[language].format(code=code)
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(BODY_BY_LANGUAGE[language].format(code=code, minutes=CODE_LIFETIME_MINUTES))
    message["Content-Language"] = language
    return message
