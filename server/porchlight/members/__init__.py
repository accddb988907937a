"""Memberships of homes."""
