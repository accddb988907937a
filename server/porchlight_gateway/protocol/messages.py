"""The message unions of both directions."""

from typing import Annotated

from pydantic import Field, TypeAdapter

from porchlight_gateway.protocol.bindings import BindingsMessage, CommissioningProgressMessage
from porchlight_gateway.protocol.commands import CommandMessage, CommandResultMessage
from porchlight_gateway.protocol.connection import (
    BarrierAckMessage,
    BarrierMessage,
    HeartbeatAckMessage,
    HeartbeatMessage,
)
from porchlight_gateway.protocol.credentials import CredentialsMessage, EnrollmentProgressMessage
from porchlight_gateway.protocol.events import EventAckMessage, EventBatchMessage
from porchlight_gateway.protocol.state import StateMessage

GatewayMessage = (
    StateMessage
    | HeartbeatMessage
    | BarrierMessage
    | EventBatchMessage
    | CommandResultMessage
    | CommissioningProgressMessage
    | CredentialsMessage
    | EnrollmentProgressMessage
)
ServerMessage = BindingsMessage | CommandMessage | HeartbeatAckMessage | BarrierAckMessage | EventAckMessage

gateway_message_adapter: TypeAdapter[GatewayMessage] = TypeAdapter(
    Annotated[GatewayMessage, Field(discriminator="type")], config={"hide_input_in_errors": True}
)
server_message_adapter: TypeAdapter[ServerMessage] = TypeAdapter(
    Annotated[ServerMessage, Field(discriminator="type")], config={"hide_input_in_errors": True}
)
