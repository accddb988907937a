import re
from pathlib import Path

from pydantic import Field, SecretStr

from porchlight.config import Settings

SERVER_DIRECTORY = Path(__file__).parents[1]
DEV_GATEWAY_TOKEN = "development-gateway-token"


class DevSettings(Settings):
    database_url: str = "postgresql:///porchlight_dev"
    secret_key: SecretStr = SecretStr("development-secret-key-never-for-production")
    listen_host: str = Field(default="127.0.0.1", validation_alias="DEV_HOST")
    api_worker_count: int = 1
    # Every local client shares one address.
    address_limit_multiplier: int = 1000
    simulator_port: int = 8002
    dev_state_directory: Path = SERVER_DIRECTORY / ".dev-state"

    @property
    def preview_origin_pattern(self) -> re.Pattern[str]:
        """Match the browser preview's origin, so that no other web page can read from the dev server."""
        return re.compile(rf"^http://(localhost|127\.0\.0\.1|{re.escape(self.listen_host)})(:\d+)?$")
