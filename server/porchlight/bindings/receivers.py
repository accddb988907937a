def connect_receivers() -> None:
    pass
