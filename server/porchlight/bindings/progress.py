from uuid import UUID

from sqlalchemy import update
from sqlalchemy.orm import Session

from porchlight.bindings.models import Binding
from porchlight.commands.models import Command
from porchlight_gateway.protocol.bindings import CommissioningProgressMessage


def record_binding_stage(session: Session, gateway_id: UUID, message: CommissioningProgressMessage) -> None:
    """Progress of a finished command or of another gateway's command is ignored."""
    command = session.get(Command, message.command_id, with_for_update={"key_share": True})
    if command is not None and command.gateway_id == gateway_id and command.status == "pending":
        session.execute(update(Binding).filter_by(id=command.id).values(stage=message.stage))
