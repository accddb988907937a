"""Makes a database that was restored from a dump safe to serve."""
