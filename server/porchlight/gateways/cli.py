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
from porchlight.gateways.models import Gateway
from porchlight.homes.models import Home
from porchlight.homes.schemas import HomeResponse
from porchlight.homes.service import list_homes

gateway_cli = AppGroup("gateway", help="List, register and revoke gateways.")

home_option = click.option("--home-id", type=click.UUID, help="Required if the owner has several homes.")


@gateway_cli.command("list")
def list_gateways() -> None:
    """Print the id and name of each home that has a valid gateway token."""
    query = select(Home).join(Gateway).where(Gateway.token_hash.is_not(None)).order_by(Home.id)
    for home in get_session().scalars(query):
        click.echo(f"{home.id}  {home.name}{' (deleted)' if home.deleted_at else ''}")


@gateway_cli.command("register")
@click.argument("owner_email", type=normalize_email)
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
@click.argument("owner_email", type=normalize_email, required=False)
@home_option
def revoke_gateway(owner_email: str | None, home_id: UUID | None) -> None:
    """Disconnect a home's gateway and invalidate its token. For a deleted home, pass only --home-id."""
    session = get_session()
    if owner_email is not None:
        home_id = _find_owned_home(session, owner_email, home_id).id
    if home_id is None:
        raise click.UsageError("Pass OWNER_EMAIL or --home-id")
    gateway = service.find_home_gateway(session, home_id)
    if gateway is None:
        raise click.ClickException(f"Home {home_id} has no gateway")
    service.revoke_gateway(session, gateway)
    session.commit()
    click.echo(f"Revoked the gateway of {session.get_one(Home, home_id).name}")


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
