"""Runs pg_dump and pg_restore on a test database."""

import subprocess

from porchlight.database import create_libpq_url

TIMEOUT_SECONDS = 120


def dump_database(database_url):
    command = ["pg_dump", "--format", "custom", create_libpq_url(database_url)]
    return subprocess.check_output(command, timeout=TIMEOUT_SECONDS)


def restore_database(database_url, dump):
    """Replace every table. No other connection may have an open transaction."""
    options = ["--clean", "--single-transaction", "--no-owner", "--dbname", create_libpq_url(database_url)]
    subprocess.run(["pg_restore", *options], input=dump, check=True, timeout=TIMEOUT_SECONDS)
