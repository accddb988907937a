"""Settings, read from environment variables."""

from typing import Literal, TypeVar

from pydantic import Field, SecretStr, ValidationError
from pydantic_settings import BaseSettings

SettingsT = TypeVar("SettingsT", bound=BaseSettings)


class Settings(BaseSettings):
    database_url: str = Field(pattern=r"^postgres(ql)?(\+psycopg)?://", repr=False)
    secret_key: SecretStr = Field(min_length=32)
    listen_host: str = "127.0.0.1"
    api_port: int = 8000
    api_worker_count: int = Field(default=2, ge=1)
    realtime_port: int = 8001
    # Reverse proxies in front of the API whose X-Forwarded-For entries are trusted.
    trusted_proxy_count: int = Field(default=0, ge=0)
    # Multiplies the rate limits of a client address, for servers whose users share addresses.
    address_limit_multiplier: int = Field(default=1, ge=1)


class SmtpSettings(BaseSettings):
    smtp_host: str = Field(min_length=1)
    smtp_from: str = Field(min_length=3)
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read `settings_class` from the environment, or exit with a line for each invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        lines = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise SystemExit("Invalid environment variables:\n" + "\n".join(lines)) from None
