from tests.support.waiting import wait_until

# The two forms of one code.
QR_CODE = "MT:-24J0AFN00KA0648G00"
MANUAL_CODE = "34970112332"


def validate_code(client, home, setup_code):
    return client.post(f"/homes/{home.id}/setup-codes/validate", json={"setupCode": setup_code})


def post_binding(client, home, setup_code=QR_CODE, **fields):
    return client.post(f"/homes/{home.id}/bindings", json={"type": "lock", "setupCode": setup_code} | fields)


def wait_for_outcome(client, binding_id):
    def find_finished_binding():
        binding = client.get(f"/bindings/{binding_id}").json
        return binding if binding["status"] != "pending" else None

    return wait_until(find_finished_binding)


def bind_device(client, home, setup_code, **fields):
    """Start a binding and return it once it has ended."""
    response = post_binding(client, home, setup_code, **fields)
    assert response.status_code == 202, response.json
    return wait_for_outcome(client, response.json["id"])


def list_devices(client, home):
    return client.get(f"/homes/{home.id}/devices").json["items"]
