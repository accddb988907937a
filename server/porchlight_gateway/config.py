"""The gateway's settings, read from environment variables."""

import ipaddress
import os
from pathlib import Path
from typing import Annotated, Self

from pydantic import AnyUrl, Field, SecretStr, UrlConstraints, ValidationError, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

from porchlight_gateway.matter.server_process import get_socket_path

VARIABLE_PREFIX = "GATEWAY_"
GATEWAY_PATH = "/gateway/ws"
SOCKET_SCHEMES = {"https": "wss", "wss": "wss", "http": "ws", "ws": "ws"}
# sun_path has 104 bytes on macOS and 108 on Linux, including the terminator.
MAX_SOCKET_PATH_BYTES = 103


class GatewaySettings(BaseSettings):
    model_config = SettingsConfigDict(
        env_prefix=VARIABLE_PREFIX, env_ignore_empty=True, str_strip_whitespace=True
    )

    server_url: Annotated[AnyUrl, UrlConstraints(allowed_schemes=list(SOCKET_SCHEMES), host_required=True)]
    token: SecretStr = Field(min_length=1)
    state_directory: Path

    @classmethod
    def load_or_exit(cls) -> Self:
        try:
            return cls()
        except ValidationError as error:
            causes = {str(item["loc"][0]).upper(): item["msg"] for item in error.errors()}
        raise SystemExit("\n".join(f"{VARIABLE_PREFIX}{name}: {cause}" for name, cause in causes.items()))

    @field_validator("state_directory")
    @classmethod
    def resolve_state_directory(cls, directory: Path) -> Path:
        # Matter Server takes a relative socket path for a host name.
        directory = directory.expanduser().absolute()
        socket_path = get_socket_path(directory)
        if len(os.fsencode(socket_path)) > MAX_SOCKET_PATH_BYTES:
            raise ValueError(f"the socket path {socket_path} must have at most {MAX_SOCKET_PATH_BYTES} bytes")
        return directory

    @field_validator("server_url")
    @classmethod
    def validate_server_url(cls, url: AnyUrl) -> AnyUrl:
        if url.username or url.password or url.query or url.fragment:
            raise ValueError("must have no credentials, query or fragment")
        if SOCKET_SCHEMES[url.scheme] == "ws" and not _is_loopback_host(url.host or ""):
            raise ValueError(f"must use https unless the host is loopback, got {url.scheme}://{url.host}")
        return url

    @property
    def socket_url(self) -> str:
        """The URL of the gateway socket. `server_url` may already end with its path."""
        url = self.server_url
        base_path = (url.path or "").rstrip("/").removesuffix(GATEWAY_PATH)
        return f"{SOCKET_SCHEMES[url.scheme]}://{url.host}:{url.port}{base_path}{GATEWAY_PATH}"


def _is_loopback_host(host: str) -> bool:
    try:
        return ipaddress.ip_address(host.strip("[]")).is_loopback
    except ValueError:
        return host == "localhost"
