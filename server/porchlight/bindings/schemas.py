from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field, ValidationInfo, field_validator

from porchlight.bindings.failures import BindingErrorCode
from porchlight.bindings.models import BindingStatus
from porchlight.schemas import RequestBody, ResponseModel
from porchlight_gateway.protocol.base import DeviceType
from porchlight_gateway.protocol.bindings import CommissioningStage

MAX_SSID_BYTES = 32
MAX_WIFI_PASSWORD_BYTES = 64

GatewayStatus = Literal["connected", "disconnected", "unregistered"]


def _limit_byte_count(max_byte_count: int) -> AfterValidator:
    def validate_text(text: str) -> str:
        if len(text.encode()) > max_byte_count:
            raise ValueError("This is longer than Wi-Fi allows")
        return text

    return AfterValidator(validate_text)


# Wi-Fi credentials are byte strings, so they are neither trimmed nor normalized.
WifiSsid = Annotated[str, Field(min_length=1, max_length=MAX_SSID_BYTES), _limit_byte_count(MAX_SSID_BYTES)]
WifiPassword = Annotated[
    str, Field(max_length=MAX_WIFI_PASSWORD_BYTES), _limit_byte_count(MAX_WIFI_PASSWORD_BYTES)
]


class ValidateSetupCodeBody(RequestBody):
    setup_code: str = Field(min_length=1, max_length=1000, repr=False)


class CreateBindingBody(ValidateSetupCodeBody):
    """Omit `wifiSsid` for a device that is already on the network, and `wifiPassword` for an open network."""

    type: DeviceType
    wifi_ssid: WifiSsid | None = None
    wifi_password: WifiPassword | None = Field(default=None, repr=False)

    @field_validator("wifi_password")
    @classmethod
    def require_ssid(cls, password: str | None, info: ValidationInfo) -> str | None:
        # An invalid wifi_ssid is absent from info.data and has its own error.
        if password and "wifi_ssid" in info.data and info.data["wifi_ssid"] is None:
            raise ValueError("Enter the network name too")
        return password


class SetupCodeResponse(ResponseModel):
    """What the code shares with the device's Bluetooth advertisement."""

    short_discriminator: int
    vendor_id: int | None
    product_id: int | None


class BindingErrorResponse(ResponseModel):
    code: BindingErrorCode
    message: str


class BindingResponse(ResponseModel):
    id: UUID
    status: BindingStatus
    stage: CommissioningStage
    device_id: UUID | None
    error: BindingErrorResponse | None


class GatewayStatusResponse(ResponseModel):
    status: GatewayStatus
