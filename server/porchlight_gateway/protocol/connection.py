"""Handshake and heartbeat messages."""

from typing import Literal
from uuid import UUID

from pydantic import AwareDatetime, Field

from porchlight_gateway.protocol.base import ProtocolModel


class HelloMessage(ProtocolModel):
    """The gateway's first message."""

    type: Literal["hello"] = "hello"
    protocol_version: int
    token: str = Field(repr=False)


class WelcomeMessage(ProtocolModel):
    """The reply to `hello`. A `bindings` message follows it."""

    type: Literal["welcome"] = "welcome"
    protocol_version: int
    server_time: AwareDatetime


class HeartbeatMessage(ProtocolModel):
    type: Literal["heartbeat"] = "heartbeat"
    reachable_device_ids: list[UUID] = Field(fail_fast=True)


class HeartbeatAckMessage(ProtocolModel):
    type: Literal["heartbeat.ack"] = "heartbeat.ack"
    server_time: AwareDatetime


class BarrierMessage(ProtocolModel):
    type: Literal["barrier"] = "barrier"


class BarrierAckMessage(ProtocolModel):
    """The server has handled every message that preceded the barrier."""

    type: Literal["barrier.ack"] = "barrier.ack"
