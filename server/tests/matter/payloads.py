"""Message bodies in the format of matter-server 1.6.2. The numbers are literal, to check clusters.py."""

CONTROLLER_NODE_ID = 112233
# Not the server info's `fabric_index`: the vendor's app commissioned the lock first.
OWN_FABRIC_INDEX = 2
VENDOR_FABRIC_INDEX = 1
LOCK_ID = "FFF1-8001-SN-lock"
SWITCH_ID = "FFF1-8001-SN-switch"

SERVER_INFO = {
    "compressed_fabric_id": 7081997205515398382,
    "fabric_index": 1,
    "schema_version": 15,
    "min_supported_schema_version": 11,
    "bluetooth_enabled": False,
    "controller_node_id": CONTROLLER_NODE_ID,
}
ROOT_ATTRIBUTES = {
    "0/29/0": [{"0": 22, "1": 3}],
    "0/40/2": 65521,
    "0/40/4": 32769,
    "0/40/18": "unique-id",
    "0/51/2": 1000,
    "0/62/5": OWN_FABRIC_INDEX,
}
LOCK_ATTRIBUTES = {
    "0/40/15": "SN-lock",
    "1/29/0": [{"0": 10, "1": 4}, {"0": 17, "1": 1}],
    "1/47/12": 180,
    "1/257/0": 1,
    "1/257/17": 10,
    "1/257/18": 15,
    "1/257/23": 8,
    "1/257/24": 4,
    "1/257/37": 0,
    "1/257/51": False,
    "1/257/65532": 1415,
}
SWITCH_ATTRIBUTES = {"0/40/15": "SN-switch", "1/29/0": [{"0": 266, "1": 3}], "1/6/0": False}

OWN_SOURCE = {"operationSource": 7, "fabricIndex": OWN_FABRIC_INDEX, "sourceNode": CONTROLLER_NODE_ID}
VENDOR_SOURCE = OWN_SOURCE | {"fabricIndex": VENDOR_FABRIC_INDEX}

REFUSAL = {"error_code": 0, "details": "Failure (code 1)", "status": 1}
TRANSPORT_FAILURE = {"error_code": 0, "details": "Peer did not acknowledge our message (timed out after 15s)"}

PIN, RFID, FINGERPRINT, FACE = 1, 2, 3, 5


def create_node(node_id, attributes, **fields):
    defaults = {"node_id": node_id, "available": True, "is_bridge": False}
    return defaults | {"attributes": ROOT_ATTRIBUTES | attributes} | fields


def create_credential(credential_type, index):
    return {"credentialType": credential_type, "credentialIndex": index}
