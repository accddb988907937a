"""Maps the outcome of a lock or switch command to the error that the user sees."""

from porchlight.commands.models import Command, CommandError
from porchlight.errors import ApiError, ConflictError, DeviceTimeoutError, ForbiddenError, UnavailableError
from porchlight_gateway.protocol.base import DeviceType

ERRORS: dict[CommandError, tuple[type[ApiError], str]] = {
    "no_grant": (ForbiddenError, "You don't have access to this lock"),
    "access_not_started": (ForbiddenError, "Your access has not started yet"),
    "access_ended": (ForbiddenError, "Your access has ended"),
    "offline": (ConflictError, "This {device_type} is offline"),
    "deadbolt": (ConflictError, "Deadbolt on"),
    "jammed": (ConflictError, "The lock is jammed. Check the door."),
    "command_pending": (ConflictError, "This lock is already handling another request"),
    "request_expired": (ConflictError, "The request arrived too late, so it was not sent to the lock"),
    "request_id_reused": (ConflictError, "This request was already used for something else"),
    "superseded": (ConflictError, "A newer request replaced this one"),
    "server_busy": (UnavailableError, "Porchlight is busy. Try again in a moment."),
    "refused": (ConflictError, "The {device_type} refused the request"),
}


def create_command_error(code: CommandError, device_type: DeviceType) -> ApiError:
    error_class, message = ERRORS.get(code, ERRORS["refused"])
    return error_class(code, message.format(device_type=device_type))


def create_no_response_error(device_type: DeviceType) -> ApiError:
    return DeviceTimeoutError("no_response", f"{device_type.capitalize()} did not respond")


def require_success(command: Command, device_type: DeviceType) -> None:
    if command.error is not None:
        raise create_command_error(command.error, device_type)
    if command.status != "succeeded":
        raise create_no_response_error(device_type)
