from pydantic import AwareDatetime, Field, StrictBool

from porchlight.schemas import RequestBody


class BoltCommandBody(RequestBody):
    request_id: str | None = Field(
        default=None,
        pattern=r"^[!-~]{1,100}$",
        description="A repeated request with the same id gets the first outcome and sends no command.",
    )
    expires_at: AwareDatetime | None = Field(
        default=None, description="The deadline in server time. It can only shorten the 10 s limit."
    )


class SetPowerBody(RequestBody):
    power: StrictBool
