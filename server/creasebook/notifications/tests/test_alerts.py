from datetime import UTC, datetime, timedelta
from unittest.mock import ANY
from uuid import uuid4

import pytest

from creasebook.accounts.tests.factories import UserFactory, ViewerFactory, create_client
from creasebook.notifications.models import Alert
from creasebook.notifications.services import create_badge_alerts, withdraw_badge_alerts
from creasebook.notifications.tasks import delete_obsolete_alerts
from creasebook.sharing.tests.factories import ActiveShareLinkFactory

GAME_ID = uuid4()

pytestmark = pytest.mark.django_db


@pytest.fixture
def opted_in_link(goaltender):
    return ActiveShareLinkFactory(owner=goaltender, viewer=ViewerFactory(achievement_alerts=True))


def earn_shutout(owner, game_id=GAME_ID):
    create_badge_alerts(owner=owner, game_ids_by_badge_key={"shutout": game_id})


def lose_shutout(owner):
    withdraw_badge_alerts(owner=owner, badge_keys=["shutout"])


def get_alerts(user):
    return create_client(user).get("/alerts").json()["results"]


def test_owner_receives_an_alert(time_machine):
    time_machine.move_to(datetime(2026, 1, 10, 9, tzinfo=UTC), tick=False)
    owner = UserFactory(display_name="Demo Goalie")

    earn_shutout(owner)

    assert get_alerts(owner) == [
        {
            "id": ANY,
            "ownerId": str(owner.id),
            "ownerName": "Demo Goalie",
            "badgeKey": "shutout",
            "gameId": str(GAME_ID),
            "createdAt": "2026-01-10T09:00:00.000Z",
        }
    ]


def test_owner_who_opted_out_receives_none():
    owner = UserFactory(achievement_alerts=False)

    earn_shutout(owner)

    assert get_alerts(owner) == []


def test_viewer_who_opted_in_receives_an_alert(goaltender, opted_in_link):
    earn_shutout(goaltender)

    assert [alert["ownerId"] for alert in get_alerts(opted_in_link.viewer)] == [str(goaltender.id)]


def test_opting_in_later_adds_no_past_alert(goaltender, viewer, viewer_client):
    ActiveShareLinkFactory(owner=goaltender, viewer=viewer)
    earn_shutout(goaltender)

    viewer_client.put("/me", {"achievementAlerts": True})

    assert get_alerts(viewer) == []


def test_revocation_removes_only_the_alerts_about_that_goaltender(goaltender, goaltender_client, opted_in_link):
    other_owner = ActiveShareLinkFactory(viewer=opted_in_link.viewer).owner
    earn_shutout(goaltender)
    earn_shutout(other_owner)

    goaltender_client.delete(f"/shares/{opted_in_link.id}")

    assert [alert["ownerId"] for alert in get_alerts(opted_in_link.viewer)] == [str(other_owner.id)]


def test_lost_badge_has_no_alert(goaltender):
    earn_shutout(goaltender)

    lose_shutout(goaltender)

    assert get_alerts(goaltender) == []


def test_badge_earned_again_in_the_same_game_adds_no_alert(goaltender):
    earn_shutout(goaltender)
    [original_alert] = get_alerts(goaltender)
    lose_shutout(goaltender)

    earn_shutout(goaltender)

    assert get_alerts(goaltender) == [original_alert]


def test_badge_earned_again_in_another_game_adds_an_alert(goaltender):
    other_game_id = uuid4()
    earn_shutout(goaltender)
    lose_shutout(goaltender)

    earn_shutout(goaltender, other_game_id)

    assert [alert["gameId"] for alert in get_alerts(goaltender)] == [str(other_game_id)]


@pytest.mark.parametrize(("alert_age_days", "expected_count"), [(6, 1), (7, 0)])
def test_alert_is_listed_for_seven_days(goaltender, frozen_clock, alert_age_days, expected_count):
    earn_shutout(goaltender)

    frozen_clock.shift(timedelta(days=alert_age_days))

    assert len(get_alerts(goaltender)) == expected_count


def test_query_count_does_not_grow_with_the_viewers(goaltender, django_assert_num_queries):
    ActiveShareLinkFactory.create_batch(20, owner=goaltender, viewer__achievement_alerts=True)

    with django_assert_num_queries(2):
        earn_shutout(goaltender)


class TestCleanup:
    @pytest.mark.parametrize(("alert_age_days", "expected_row_count"), [(6, 1), (7, 0)])
    def test_alert_of_a_lost_badge_is_deleted_once_expired(self, goaltender, frozen_clock, alert_age_days, expected_row_count):
        earn_shutout(goaltender)
        lose_shutout(goaltender)
        frozen_clock.shift(timedelta(days=alert_age_days))

        delete_obsolete_alerts()

        assert Alert.objects.count() == expected_row_count

    def test_expired_alert_of_a_revoked_viewer_is_deleted(self, goaltender, goaltender_client, opted_in_link, frozen_clock):
        earn_shutout(goaltender)
        goaltender_client.delete(f"/shares/{opted_in_link.id}")
        frozen_clock.shift(timedelta(days=7))

        delete_obsolete_alerts()

        assert Alert.objects.get().recipient == goaltender

    def test_editing_an_old_game_back_and_forth_still_adds_no_alert(self, goaltender, frozen_clock):
        earn_shutout(goaltender)
        frozen_clock.shift(timedelta(days=30))
        delete_obsolete_alerts()

        lose_shutout(goaltender)
        earn_shutout(goaltender)

        assert get_alerts(goaltender) == []
