"""Gateway registration, connections and incoming messages."""
