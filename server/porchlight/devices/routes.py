from uuid import UUID

from porchlight.api.blueprints import NO_CONTENT, NoContent, create_blueprint
from porchlight.api.request import get_current_user_id, get_session
from porchlight.devices import service
from porchlight.devices.models import Device
from porchlight.devices.schemas import DeviceListResponse, DeviceResponse, UpdateDeviceBody
from porchlight.devices.serializers import serialize_device
from porchlight.homes.locking import lock_home
from porchlight.members.models import Membership
from porchlight.permissions import require_device, require_manager, require_membership
from porchlight.schemas import IdPath

blueprint = create_blueprint("devices")


@blueprint.get("/homes/<uuid:id>/devices", responses={200: DeviceListResponse})
def list_devices(path: IdPath) -> DeviceListResponse:
    """List a home's devices with their state."""
    session = get_session()
    membership = require_membership(session, get_current_user_id(), path.id)
    devices = service.list_devices(session, path.id)
    return DeviceListResponse(items=[serialize_device(device, membership) for device in devices])


@blueprint.get("/devices/<uuid:id>", responses={200: DeviceResponse})
def get_device(path: IdPath) -> DeviceResponse:
    """Get a device with its state."""
    device, membership = require_device(get_session(), get_current_user_id(), path.id)
    return serialize_device(device, membership)


@blueprint.patch("/devices/<uuid:id>", responses={200: DeviceResponse})
def update_device(path: IdPath, body: UpdateDeviceBody) -> DeviceResponse:
    """Rename a device or move it to another room. Past unlock events keep the earlier names."""
    device, membership = _require_managed_device(path.id)
    service.update_device(get_session(), device, body)
    return serialize_device(device, membership)


@blueprint.delete("/devices/<uuid:id>", responses={204: None})
def remove_device(path: IdPath) -> NoContent:
    """Remove a device from its home, which keeps the device's unlock events."""
    device, _ = _require_managed_device(path.id)
    service.remove_device(get_session(), device)
    return NO_CONTENT


def _require_managed_device(device_id: UUID) -> tuple[Device, Membership]:
    """Return a device that the user may change, as it is once its home and its own row are locked."""
    session = get_session()
    user_id = get_current_user_id()
    device, _ = require_device(session, user_id, device_id)
    lock_home(session, device.home_id)
    session.expire_all()
    device, membership = require_device(session, user_id, device_id, for_update=True)
    require_manager(membership)
    return device, membership
