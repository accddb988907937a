"""Fixed-window rate limits, stored in PostgreSQL so that all workers share them."""
