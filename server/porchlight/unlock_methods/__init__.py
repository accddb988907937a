"""Fingerprints, passwords and cards."""
