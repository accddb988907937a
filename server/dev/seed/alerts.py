from dev.seed.demo_home import DemoHome


def seed_alerts(demo: DemoHome) -> None:
    pass
