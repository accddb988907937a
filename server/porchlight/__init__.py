"""The Porchlight server: the API, realtime and scheduler processes."""
