from porchlight.api.blueprints import create_blueprint
from porchlight.api.request import get_current_user, get_session
from porchlight.devices import service
from porchlight.devices.schemas import DeviceListResponse, DeviceResponse
from porchlight.devices.serializers import serialize_device
from porchlight.permissions import require_device, require_membership
from porchlight.schemas import IdPath

blueprint = create_blueprint("devices")


@blueprint.get("/homes/<uuid:id>/devices", responses={200: DeviceListResponse})
def list_devices(path: IdPath) -> DeviceListResponse:
    """List a home's devices with their state."""
    session = get_session()
    membership = require_membership(session, get_current_user().id, path.id)
    devices = service.list_devices(session, path.id)
    return DeviceListResponse(items=[serialize_device(device, membership) for device in devices])


@blueprint.get("/devices/<uuid:id>", responses={200: DeviceResponse})
def get_device(path: IdPath) -> DeviceResponse:
    """Get a device with its state."""
    device, membership = require_device(get_session(), get_current_user().id, path.id)
    return serialize_device(device, membership)
