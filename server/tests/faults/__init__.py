"""Faults of real processes. This file limits the `cluster` fixture's scope to the package."""
