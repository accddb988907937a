"""The nodes that one connection to Matter Server knows."""

from dataclasses import dataclass

from pydantic import JsonValue, TypeAdapter

from porchlight_gateway.matter.attributes import NodeAttributes
from porchlight_gateway.matter.credentials import CredentialManager
from porchlight_gateway.matter.event_reader import EventReader
from porchlight_gateway.matter.lock_node import LockNode
from porchlight_gateway.matter.messages import NodeDetails, NodeEvent
from porchlight_gateway.matter.node import MatterNode, NodeContext
from porchlight_gateway.tasks import BackgroundTasks

node_list_adapter = TypeAdapter(list[NodeDetails])


@dataclass(frozen=True)
class MatterLock:
    node: LockNode
    events: EventReader
    credentials: CredentialManager


class Fabric:
    def __init__(self, context: NodeContext) -> None:
        self.connection = context.connection
        self.nodes: dict[int, MatterNode] = {}
        self.locks: dict[int, MatterLock] = {}
        self.tasks = BackgroundTasks()
        self.is_loaded = False
        self._context = context
        self._key = f"{context.connection.server_info.compressed_fabric_id:016x}"

    async def load_nodes(self) -> None:
        """Fetch all nodes and enable Matter Server's events."""
        for details in node_list_adapter.validate_python(
            await self.connection.send_command("start_listening")
        ):
            self.apply_node_details(details)
        records = {node.key: node.record for node in self.nodes.values()}
        if self._context.store.register_fabric(self._key, records):
            for node in self.nodes.values():
                node.is_registered = True
                node.report_state()
        self.is_loaded = True

    def find_node(self, hardware_id: str) -> MatterNode | None:
        """Return the newest registered node: a factory reset leaves the device's previous node behind."""
        nodes = [
            node
            for node in self.nodes.values()
            if node.is_registered and node.record.hardware_id == hardware_id
        ]
        return max(nodes, key=lambda node: node.node_id, default=None)

    def register_node(self, node: MatterNode) -> None:
        self._context.store.register_node(node.key, node.record)
        node.is_registered = True

    def unregister_node(self, node: MatterNode) -> None:
        self._context.store.unregister_node(node.key)
        node.is_registered = False

    def apply_node_details(self, details: NodeDetails) -> MatterNode:
        node = self.nodes.get(details.node_id)
        # Just after Matter Server starts, a node can be listed without its attributes.
        if node is None or node.attributes.device_type is None:
            node = self.nodes[details.node_id] = self._create_node(details)
        node.apply_details(details)
        return node

    def handle_event(self, event_name: str, data: JsonValue) -> None:
        match event_name, data:
            case "node_added" | "node_updated", _:
                self.apply_node_details(NodeDetails.model_validate(data))
            case "node_removed", int(node_id) if node_id in self.nodes:
                self.locks.pop(node_id, None)
                self.tasks.start_task(self.nodes.pop(node_id).close())
            case "attribute_updated", [int(node_id), str(path), value] if node_id in self.nodes:
                self.nodes[node_id].apply_attributes({path: value})
            case "node_event", {"node_id": int(node_id)} if node_id in self.locks:
                self.locks[node_id].node.announce_event(NodeEvent.model_validate(data))

    async def close(self) -> None:
        """Report every node offline. Their last state stays readable."""
        self.is_loaded = False
        await self.tasks.cancel_tasks()
        for node in self.nodes.values():
            await node.close()

    def _create_node(self, details: NodeDetails) -> MatterNode:
        key = f"{self._key}-{details.node_id}"
        if NodeAttributes(details).device_type != "lock":
            return MatterNode(key, details, self._context)
        node = LockNode(key, details, self._context)
        credentials = CredentialManager(node)
        self.locks[node.node_id] = MatterLock(node, EventReader(node, credentials), credentials)
        return node
