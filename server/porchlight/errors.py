"""Errors that services raise and the API turns into responses."""

from typing import ClassVar


class ApiError(Exception):
    """`code` is stable and for programs. `message` is shown to the user."""

    status: ClassVar[int]

    def __init__(self, code: str, message: str, fields: dict[str, str] | None = None) -> None:
        super().__init__(code)
        self.code = code
        self.message = message
        self.fields = fields


class UnauthorizedError(ApiError):
    status = 401

    def __init__(self) -> None:
        super().__init__("unauthorized", "Sign in to continue")


class ForbiddenError(ApiError):
    status = 403


class NotFoundError(ApiError):
    """Also raised for another home's resource, so that the response does not reveal its existence."""

    status = 404

    def __init__(self, resource_name: str) -> None:
        super().__init__("not_found", f"This {resource_name} is no longer available")


class ConflictError(ApiError):
    status = 409


class InvalidFieldError(ApiError):
    status = 422

    def __init__(self, field: str, message: str, code: str = "invalid_input") -> None:
        super().__init__(code, message, {field: message})


class RateLimitError(ApiError):
    status = 429


class UnavailableError(ApiError):
    status = 503


class DeviceTimeoutError(ApiError):
    status = 504
