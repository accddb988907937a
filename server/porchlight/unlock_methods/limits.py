"""The specification's limits, narrowed by a lock's capabilities."""

from collections.abc import Sequence

from porchlight.devices.models import Device
from porchlight.unlock_methods.models import UnlockMethod
from porchlight.unlock_methods.schemas import MethodLimitsResponse
from porchlight_gateway.protocol.state import LockCapabilities

WIDEST_CAPABILITIES = LockCapabilities(
    method_kinds=["fingerprint", "password", "card"],
    local_enrollment_kinds=[],
    method_capacity=100,
    min_password_length=6,
    max_password_length=10,
)


def compute_limits(lock: Device, methods: Sequence[UnlockMethod]) -> MethodLimitsResponse:
    """`methods` includes every method that is on the lock."""
    capabilities = LockCapabilities.model_validate(lock.capabilities or WIDEST_CAPABILITIES)
    min_length = max(capabilities.min_password_length, WIDEST_CAPABILITIES.min_password_length)
    max_length = min(capabilities.max_password_length, WIDEST_CAPABILITIES.max_password_length)
    return MethodLimitsResponse(
        kinds=[kind for kind in capabilities.method_kinds if kind != "password" or min_length <= max_length],
        local_enrollment_kinds=capabilities.local_enrollment_kinds,
        capacity=min(capabilities.method_capacity, WIDEST_CAPABILITIES.method_capacity),
        used_count=sum(has_reservation(method) for method in methods),
        min_password_length=min_length,
        max_password_length=max_length,
    )


def has_reservation(method: UnlockMethod) -> bool:
    """Return whether the method's slot and password are unavailable to a new method.

    Deleting a method that was never active frees both at once, so that a retry does not have to wait.
    The gateway completes the removal before it starts the retry.
    """
    return method.is_on_lock and (method.is_confirmed or method.status != "deleted")
