from typing import Literal

from porchlight.schemas import ResponseModel


class NotificationMessage(ResponseModel):
    type: Literal["push.notification"]
