"""Settings, read from environment variables."""

from email.utils import parseaddr
from typing import Annotated, Literal, TypeVar

from pydantic import Field, SecretStr, ValidationError, field_validator
from pydantic_settings import BaseSettings

MIN_SECRET_KEY_LENGTH = 32

SettingsT = TypeVar("SettingsT", bound=BaseSettings)
Port = Annotated[int, Field(ge=0, le=65535)]


class Settings(BaseSettings):
    database_url: str = Field(pattern=r"^postgres(ql)?(\+psycopg)?://", repr=False)
    secret_key: SecretStr
    listen_host: str = "127.0.0.1"
    api_port: Port = 8000
    api_worker_count: int = Field(default=2, ge=1)
    realtime_port: Port = 8001
    # Reverse proxies in front of the API whose X-Forwarded-For entries are trusted.
    trusted_proxy_count: int = Field(default=0, ge=0)
    # Multiplies the rate limits of a client address, for servers whose users share addresses.
    address_limit_multiplier: int = Field(default=1, ge=1)

    @field_validator("secret_key")
    @classmethod
    def validate_secret_key(cls, secret_key: SecretStr) -> SecretStr:
        if len(secret_key) < MIN_SECRET_KEY_LENGTH:
            raise ValueError(f"must have at least {MIN_SECRET_KEY_LENGTH} characters")
        return secret_key


class SmtpSettings(BaseSettings):
    smtp_host: str = Field(min_length=1)
    smtp_from: str
    smtp_port: Port = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")

    @field_validator("smtp_from")
    @classmethod
    def validate_sender(cls, sender: str) -> str:
        local_part, _, domain = parseaddr(sender)[1].rpartition("@")
        if not local_part or not domain:
            raise ValueError(f"must be 'user@domain' or 'Name <user@domain>', got {sender!r}")
        return sender

    @field_validator("smtp_username", "smtp_password")
    @classmethod
    def validate_credential(cls, credential: str | SecretStr) -> str | SecretStr:
        text = credential.get_secret_value() if isinstance(credential, SecretStr) else credential
        if not text.isascii():
            raise ValueError("must be ASCII, the only encoding that smtplib supports for authentication")
        return credential


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read `settings_class` from the environment, or exit with a line for each invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        lines = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise SystemExit("Invalid environment variables:\n" + "\n".join(lines)) from None
