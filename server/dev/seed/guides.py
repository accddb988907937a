from dev.seed.demo_home import DemoHome


def seed_guides(demo: DemoHome) -> None:
    pass
