"""The specification's limits, narrowed by a lock's capabilities."""

from porchlight.devices.models import Device
from porchlight.unlock_methods.schemas import MethodLimitsResponse
from porchlight_gateway.protocol.state import LockCapabilities

WIDEST_CAPABILITIES = LockCapabilities(
    method_kinds=["fingerprint", "password", "card"],
    local_enrollment_kinds=[],
    method_capacity=100,
    min_password_length=6,
    max_password_length=10,
)


def compute_limits(lock: Device, reserved_count: int) -> MethodLimitsResponse:
    capabilities = LockCapabilities.model_validate(lock.capabilities or WIDEST_CAPABILITIES)
    min_length = max(capabilities.min_password_length, WIDEST_CAPABILITIES.min_password_length)
    max_length = min(capabilities.max_password_length, WIDEST_CAPABILITIES.max_password_length)
    return MethodLimitsResponse(
        kinds=[kind for kind in capabilities.method_kinds if kind != "password" or min_length <= max_length],
        local_enrollment_kinds=capabilities.local_enrollment_kinds,
        capacity=min(capabilities.method_capacity, WIDEST_CAPABILITIES.method_capacity),
        used_count=reserved_count,
        min_password_length=min_length,
        max_password_length=max_length,
    )
