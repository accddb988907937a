"""Guide progress."""
