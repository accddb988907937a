"""The demo accounts are past their first use, so they see no guide until they replay them."""

from dev.seed.demo_home import DemoHome
from porchlight.guides.service import GUIDES, complete_guide


def seed_guides(demo: DemoHome) -> None:
    for user in demo.users.values():
        for guide in GUIDES:
            complete_guide(demo.session, user.id, guide)
