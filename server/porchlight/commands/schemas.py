from pydantic import AwareDatetime, Field, StrictBool

from porchlight.request_ids import RequestId
from porchlight.schemas import RequestBody


class BoltCommandBody(RequestBody):
    request_id: RequestId = None
    expires_at: AwareDatetime | None = Field(
        default=None, description="The deadline in server time. It can only shorten the 10 s limit."
    )


class SetPowerBody(RequestBody):
    power: StrictBool
