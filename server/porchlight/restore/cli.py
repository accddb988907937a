"""The `porchlight finish-restore` command."""

from collections.abc import Sequence

import click
from flask.cli import with_appcontext

from porchlight.api.request import get_context, get_session
from porchlight.mail import MailError
from porchlight.restore.notices import Notice, build_notices
from porchlight.restore.service import create_restore, invalidate_restored_state


@click.command("finish-restore")
@with_appcontext
def finish_restore() -> None:
    """Make a restored database safe to serve.

    Run it after pg_restore and migrate, before starting the services.
    """
    session = get_session()
    restore = create_restore(session)
    notices = build_notices(session, restore.dumped_at)
    invalidate_restored_state(session, restore)
    session.commit()
    click.echo(f"Changes after {restore.dumped_at:%Y-%m-%d %H:%M %Z} may be lost. The services can start.")
    _send_notices(notices)


def _send_notices(notices: Sequence[Notice]) -> None:
    """Print each notice that is not sent, because the database no longer has its content."""
    failure_count = 0
    for notice in notices:
        try:
            get_context().mail_sender.send(notice.to, notice.subject, notice.body)
        except MailError as error:
            failure_count += 1
            click.echo(f"\nNot sent: {error}\nTo: {notice.to}\nSubject: {notice.subject}\n\n{notice.body}")
    click.echo(f"Sent {len(notices) - failure_count} of {len(notices)} e-mails to owners and admins.")
    if failure_count:
        raise click.ClickException("Send the e-mails above yourself; the restore is otherwise complete")
