from collections.abc import Iterable

from creasebook.accounts.models import User
from creasebook.achievements.badges import FinalGame, calculate_badges
from creasebook.achievements.models import Achievement
from creasebook.notifications.services import create_badge_alerts, withdraw_badge_alerts


def recalculate_achievements(owner: User, final_games: Iterable[FinalGame]) -> None:
    """Make the achievements and alerts of `owner` match `final_games`. The caller holds the lock on `owner`."""
    badges = calculate_badges(final_games)
    achievements = Achievement.objects.filter(owner=owner)
    previous_keys = set(achievements.values_list("badge_key", flat=True))
    removed_keys = previous_keys - badges.keys()

    achievements.filter(badge_key__in=removed_keys).delete()
    Achievement.objects.bulk_create(
        [
            Achievement(owner=owner, badge_key=key, game_id=badge.game.id, earned_at=badge.game.start_at, value=badge.value)
            for key, badge in badges.items()
        ],
        update_conflicts=True,
        unique_fields=["owner", "badge_key"],
        update_fields=["game_id", "earned_at", "value"],
    )

    new_game_ids = {key: badge.game.id for key, badge in badges.items() if key not in previous_keys}
    # This order locks share links before alerts, as a viewer's account deletion does. The reverse order can deadlock.
    create_badge_alerts(owner=owner, game_ids_by_badge_key=new_game_ids)
    withdraw_badge_alerts(owner=owner, badge_keys=removed_keys)
