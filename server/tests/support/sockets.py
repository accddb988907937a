"""A JSON WebSocket client for the phone and gateway sockets."""

import json
import time

import pytest
from websockets.exceptions import ConnectionClosed

from porchlight_gateway.protocol.base import PROTOCOL_VERSION
from tests.support.waiting import TIMEOUT_SECONDS


class JsonSocket:
    def __init__(self, connection):
        self.connection = connection

    def authenticate_phone(self, token):
        self.send_message({"type": "auth", "token": token})
        self.receive_message("ready")
        return self

    def authenticate_gateway(self, token):
        self.send_message({"type": "hello", "protocolVersion": PROTOCOL_VERSION, "token": token})
        self.receive_message("bindings")
        return self

    def send_message(self, message):
        self.connection.send(json.dumps(message, default=str))

    def receive_message(self, message_type=None):
        """Return the next message, or skip to the next one of `message_type`."""
        deadline = time.monotonic() + TIMEOUT_SECONDS
        while True:
            message = json.loads(self.connection.recv(deadline - time.monotonic()))
            if message_type in (None, message["type"]):
                return message

    def receive_close_code(self):
        with pytest.raises(ConnectionClosed):
            self.receive_message("no such type")
        return self.connection.close_code
