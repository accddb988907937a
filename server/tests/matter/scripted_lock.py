"""The event buffer and the users of the scripted lock."""

from tests.matter.payloads import OWN_FABRIC_INDEX, VENDOR_FABRIC_INDEX, VENDOR_SOURCE

EPOCH_TIMESTAMP_MS = 1799420821657


class ScriptedLock:
    def __init__(self):
        self.events = []
        self.users = {}
        self.next_event_number = 1
        self.record_start_up()

    def record_event(self, event_id, data, **fields):
        event = {
            "node_id": 1,
            "endpoint_id": 1,
            "cluster_id": 257,
            "event_id": event_id,
            "event_number": self.next_event_number,
            "priority": 2,
            "timestamp": EPOCH_TIMESTAMP_MS,
            "timestamp_type": 1,
            "data": data,
        } | fields
        self.events.append(event)
        self.next_event_number += 1
        return event

    def record_start_up(self):
        self.record_event(0, {"softwareVersion": 1}, endpoint_id=0, cluster_id=40)

    def record_unlock(self, **data):
        """Record a LockOperation, or with `operationError` a LockOperationError."""
        defaults = dict.fromkeys(["userIndex", "fabricIndex", "sourceNode", "credentials"])
        defaults |= {"lockOperationType": 1, "operationSource": 1}
        return self.record_event(3 if "operationError" in data else 2, defaults | data)

    def record_user_change(self, lock_data_type, operation_type, user_index, data_index):
        data = {
            "lockDataType": lock_data_type,
            "dataOperationType": operation_type,
            "userIndex": user_index,
            "dataIndex": data_index,
        }
        return self.record_event(4, VENDOR_SOURCE | data, priority=1)

    def store_credential(
        self, user_index, credential, creator_fabric_index=VENDOR_FABRIC_INDEX, user_status=1
    ):
        """Add a credential without an event."""
        new_user = {"userStatus": user_status, "creatorFabricIndex": creator_fabric_index, "credentials": []}
        self.users.setdefault(user_index, new_user)["credentials"].append(credential)

    def add_vendor_credential(self, user_index, credential):
        self.store_credential(user_index, credential)
        lock_data_type = credential["credentialType"] + 5
        return self.record_user_change(lock_data_type, 0, user_index, credential["credentialIndex"])

    def clear_user_from_vendor_app(self, user_index):
        del self.users[user_index]
        self.record_user_change(2, 1, user_index, user_index)

    def list_credentials(self):
        return [credential for user in self.users.values() for credential in user["credentials"]]

    def execute_command(self, name, payload):
        user_index, credential = payload.get("userIndex"), payload.get("credential")
        match name:
            case "getUser":
                next_index = min((index for index in self.users if index > user_index), default=None)
                user = self.users.get(user_index, {"userStatus": None, "credentials": None})
                return user | {"userIndex": user_index, "nextUserIndex": next_index}
            case "getCredentialStatus":
                return {"credentialExists": credential in self.list_credentials()}
            case "setCredential":
                user_index = min(set(range(1, 11)) - self.users.keys())
                self.store_credential(user_index, credential, OWN_FABRIC_INDEX, payload["userStatus"])
                return {"status": 0, "userIndex": user_index}
            case "setUser":
                self.users[user_index]["userStatus"] = payload["userStatus"]
            case "clearCredential":
                for user in self.users.values():
                    user["credentials"] = [other for other in user["credentials"] if other != credential]
            case "clearUser":
                del self.users[user_index]
        return None
