from dev.seed.demo_home import DemoHome


def seed_bindings(demo: DemoHome) -> None:
    pass
