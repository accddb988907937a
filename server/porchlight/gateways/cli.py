"""The `porchlight gateway` commands."""

from uuid import UUID

import click
from flask.cli import AppGroup
from sqlalchemy import select
from sqlalchemy.orm import Session

from porchlight.api.request import get_session
from porchlight.auth.models import User
from porchlight.auth.schemas import normalize_email
from porchlight.gateways import service
from porchlight.homes.schemas import HomeResponse
from porchlight.homes.service import list_homes

gateway_cli = AppGroup("gateway", help="Register and revoke gateways.")

owner_argument = click.argument("owner_email", type=normalize_email)
home_option = click.option("--home-id", type=click.UUID, help="Required if the owner has several homes.")


@gateway_cli.command("register")
@owner_argument
@home_option
def register_gateway(owner_email: str, home_id: UUID | None) -> None:
    """Print a gateway token for the home of OWNER_EMAIL, replacing any earlier token."""
    session = get_session()
    home = _find_owned_home(session, owner_email, home_id)
    token = service.register_gateway(session, home.id)
    session.commit()
    click.echo(f"Gateway token for {home.name}, shown only once:", err=True)
    click.echo(token)


@gateway_cli.command("revoke")
@owner_argument
@home_option
def revoke_gateway(owner_email: str, home_id: UUID | None) -> None:
    """Disconnect the gateway of the home of OWNER_EMAIL and invalidate its token."""
    session = get_session()
    home = _find_owned_home(session, owner_email, home_id)
    gateway = service.find_home_gateway(session, home.id)
    if gateway is None:
        raise click.ClickException(f"Home {home.id} ({home.name}) has no gateway")
    service.revoke_gateway(session, gateway)
    session.commit()
    click.echo(f"Revoked the gateway of {home.name}")


def _find_owned_home(session: Session, owner_email: str, home_id: UUID | None) -> HomeResponse:
    user_id = session.scalar(select(User.id).filter_by(email=owner_email))
    if user_id is None:
        raise click.ClickException(f"No account has the address {owner_email}; sign in with the app first")
    homes = [
        home for home in list_homes(session, user_id) if home.role == "owner" and home_id in (None, home.id)
    ]
    if not homes:
        raise click.ClickException(f"{owner_email} owns no matching home; create it in the app first")
    if len(homes) > 1:
        choices = "\n".join(f"  {home.id}  {home.name}" for home in homes)
        raise click.ClickException(f"{owner_email} owns several homes; pass --home-id:\n{choices}")
    return homes[0]
