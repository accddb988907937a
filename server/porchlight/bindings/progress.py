from uuid import UUID

from sqlalchemy.orm import Session

from porchlight_gateway.protocol.bindings import CommissioningProgressMessage


def record_binding_stage(session: Session, gateway_id: UUID, message: CommissioningProgressMessage) -> None:
    pass
