"""A connection to Matter Server beside the driver's."""

import json

from tests.support.sockets import JsonSocket

# Above the 15 s in which a send fails, and below the 90 s for which the default settings hold a command.
RESPONSE_TIMEOUT_SECONDS = 45


class MatterServerClient(JsonSocket):
    def send_command(self, command, **arguments):
        self.send_message({"message_id": "1", "command": command, "args": arguments})
        while True:
            message = json.loads(self.connection.recv(RESPONSE_TIMEOUT_SECONDS))
            if "message_id" in message:
                return message
