from typing import Literal

from porchlight.phone_messages import HomeMessage


class MethodMessage(HomeMessage):
    type: Literal["method.confirmed", "method.progress"]
