from dev.seed.demo_home import DemoHome


def seed_timers(demo: DemoHome) -> None:
    pass
