import re
from contextlib import suppress
from datetime import datetime
from typing import Annotated
from uuid import UUID

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, Field

from porchlight.schemas import NormalizedCode, NormalizedName, RequestBody, ResponseModel
from porchlight.unicode_text import simplify_text

CODE_LENGTH = 6
MAX_DISPLAY_NAME_LENGTH = 40


def normalize_email(value: str) -> str:
    # A mail header decodes "=?" as the start of an RFC 2047 encoded word, which yields another address.
    with suppress(EmailNotValidError):
        email = validate_email(simplify_text(value), check_deliverability=False).normalized.lower()
        if "=?" not in email:
            return email
    raise ValueError("Enter an e-mail address like name@example.com")


def validate_code(value: str) -> str:
    if not re.fullmatch(f"[0-9]{{{CODE_LENGTH}}}", value):
        raise ValueError(f"Enter the {CODE_LENGTH} digits from the e-mail")
    return value


Email = Annotated[str, Field(max_length=320), AfterValidator(normalize_email)]


class RequestCodeBody(RequestBody):
    email: Email


class VerifyCodeBody(RequestBody):
    email: Email
    code: Annotated[str, NormalizedCode, AfterValidator(validate_code)]


class UpdateUserBody(RequestBody):
    display_name: Annotated[str, Field(min_length=1, max_length=MAX_DISPLAY_NAME_LENGTH), NormalizedName]


class CodeSentResponse(ResponseModel):
    expires_in_seconds: int


class EndedSessionsResponse(ResponseModel):
    ended_session_count: int


class UserResponse(ResponseModel):
    id: UUID
    email: str
    display_name: str
    needs_name: bool
    created_at: datetime


class SessionResponse(ResponseModel):
    token: str
    user: UserResponse
