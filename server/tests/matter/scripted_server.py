"""A stand-in for Matter Server. Node 1 is a lock and node 2 a switch."""

import json
from contextlib import suppress

from websockets.exceptions import ConnectionClosed

from tests.matter.payloads import LOCK_ATTRIBUTES, SERVER_INFO, SWITCH_ATTRIBUTES, create_node
from tests.matter.scripted_lock import ScriptedLock

NO_RESPONSE = object()


class ScriptedServer:
    def __init__(self):
        self.server_info = dict(SERVER_INFO)
        self.nodes = {1: create_node(1, LOCK_ATTRIBUTES), 2: create_node(2, SWITCH_ATTRIBUTES)}
        self.lock = ScriptedLock()
        self.wifi_entries = {}
        # By command or cluster command name: a response body that replaces the default, or NO_RESPONSE.
        self.responses = {}
        self._requests = []
        self._socket = None

    def list_arguments(self, name):
        return [request["args"] for request in self._requests if _get_name(request) == name]

    async def serve_socket(self, socket):
        self._socket = socket
        with suppress(ConnectionClosed):
            await self._send_message(self.server_info)
            async for text in socket:
                await self._handle_request(json.loads(text))

    async def send_response(self, name, response):
        """Answer the latest request for `name`."""
        request = next(request for request in reversed(self._requests) if _get_name(request) == name)
        await self._send_message({"message_id": request["message_id"], **response})

    async def send_event(self, event_name, data):
        await self._send_message({"event": event_name, "data": data})

    async def update_attribute(self, node_id, path, value):
        self.nodes[node_id]["attributes"][path] = value
        await self.send_event("attribute_updated", [node_id, path, value])

    async def update_node(self, node_id, **fields):
        self.nodes[node_id] |= fields
        await self.send_event("node_updated", self.nodes[node_id])

    async def close_socket(self):
        await self._socket.close()

    async def _handle_request(self, request):
        self._requests.append(request)
        name = _get_name(request)
        response = self.responses.get(name) or {"result": self._execute_command(name, request["args"])}
        if response is not NO_RESPONSE:
            await self.send_response(name, response)

    async def _send_message(self, message):
        await self._socket.send(json.dumps(message))

    def _execute_command(self, name, arguments):
        match name:
            case "start_listening":
                return list(self.nodes.values())
            case "read":
                return self._read_node(**arguments)
            case "remove_node":
                self.nodes.pop(arguments["node_id"], None)
            case "get_all_credentials":
                return {"wifi": [{"id": entry_id} for entry_id in ["default", *self.wifi_entries]]}
            case "set_wifi_credentials":
                self.wifi_entries[arguments["id"]] = arguments
            case "remove_wifi_credentials":
                self.wifi_entries.pop(arguments["id"], None)
            case _:
                return self.lock.execute_command(name, arguments["payload"])
        return None

    def _read_node(self, node_id, attribute_paths, event_paths=(), event_min=0):
        values = self.nodes[node_id]["attributes"]
        return {
            "attributes": {path: values[path] for path in attribute_paths if path in values},
            "events": [
                event for event in self.lock.events if event_paths and event["event_number"] >= event_min
            ],
        }


def _get_name(request):
    return request["args"].get("command_name", request["command"])
