from contextlib import contextmanager

from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Message

from dev.supervisor import find_free_ports


class SmtpServer(Message):
    def __init__(self):
        super().__init__()
        (self.port,) = find_free_ports(1)
        self._messages = []

    def start(self):
        self._controller = Controller(self, hostname="127.0.0.1", port=self.port)
        self._controller.start()

    def stop(self):
        self._controller.stop()

    @contextmanager
    def refuse_connections(self):
        self.stop()
        try:
            yield
        finally:
            self.start()

    def handle_message(self, message):
        self._messages.append(message)

    def list_bodies(self, recipient):
        messages = [message for message in self._messages if message["To"] == recipient]
        return [message.get_payload(decode=True).decode() for message in messages]
