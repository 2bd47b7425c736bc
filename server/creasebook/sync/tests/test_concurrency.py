from concurrent.futures import ThreadPoolExecutor

import pytest
from django.db import connection, connections, transaction

from creasebook.accounts.tests.factories import create_client
from creasebook.common.tests.helpers import run_in_parallel
from creasebook.games.models import Game, Season, ShotEvent
from creasebook.games.tests.payloads import (
    build_final_game,
    build_game,
    build_saves,
    build_season,
    build_shot,
    get_ids,
    get_rejection_codes,
    post_sync,
    upload_records,
)
from creasebook.sharing.models import ShareLink
from creasebook.sharing.tests.factories import ActiveShareLinkFactory
from devtools.processes import wait_until

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def second_connection():
    """An executor whose single thread has its own database connection."""
    with ThreadPoolExecutor(1) as executor:
        yield executor
        executor.submit(connections.close_all)


def sync_in_parallel(owner, bodies):
    return run_in_parallel(lambda body: post_sync(create_client(owner), **body), bodies)


def is_blocking_another_connection():
    with connection.cursor() as cursor:
        cursor.execute("SELECT 1 FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))")
        return cursor.fetchone() is not None


def test_parallel_uploads_to_one_game_keep_every_shot(goaltender, game):
    sync_in_parallel(goaltender, [{"shots": build_saves(game, 5)} for _ in range(6)])

    assert (ShotEvent.objects.count(), Game.objects.get().saves) == (30, 30)


def test_parallel_uploads_get_distinct_revisions(goaltender, season):
    sync_in_parallel(goaltender, [{"games": [build_game(season)]} for _ in range(6)])

    assert sorted(Game.objects.values_list("revision", flat=True)) == [2, 3, 4, 5, 6, 7]


def test_parallel_copies_of_one_upload_store_it_once(goaltender, season):
    game = build_final_game(season)

    responses = sync_in_parallel(goaltender, [{"games": [game], "shots": build_saves(game, 5)}] * 6)

    assert [response["rejections"] for response in responses] == [[]] * 6
    assert ShotEvent.objects.count() == 5


def test_parallel_uploads_cannot_exceed_the_shot_limit(goaltender, game):
    sync_in_parallel(goaltender, [{"shots": build_saves(game, 80)} for _ in range(6)])

    assert ShotEvent.objects.count() == 300


def test_read_during_an_uncommitted_write_gets_it_on_the_next_read(goaltender, goaltender_client, game, second_connection):
    reader, shot = create_client(goaltender), build_shot(game)
    with transaction.atomic():
        upload_records(goaltender_client, shots=[shot])
        first_read = second_connection.submit(post_sync, reader).result()

    second_read = post_sync(reader, cursor=first_read["cursor"])

    assert first_read["games"][0]["shotEvents"] == []
    assert get_ids(second_read["games"][0]["shotEvents"]) == [shot["id"]]


@pytest.fixture
def page_read_between_uploads(goaltender, goaltender_client, game, second_connection):
    """A page of the feed. Before each query of that read, another phone committed a new season and a shot of `game`."""
    second_phone = create_client(goaltender)

    def upload_before_query(execute, *arguments):
        second_connection.submit(upload_records, second_phone, seasons=[build_season()], shots=[build_shot(game)]).result()
        return execute(*arguments)

    with connection.execute_wrapper(upload_before_query):
        return post_sync(goaltender_client)


def test_game_is_read_in_the_same_snapshot_as_its_shots(page_read_between_uploads):
    (game,) = page_read_between_uploads["games"]

    assert game["shots"] == len(game["shotEvents"]) > 0


def test_cursor_skips_no_change_that_commits_during_the_read(goaltender_client, page_read_between_uploads):
    next_page = post_sync(goaltender_client, cursor=page_read_between_uploads["cursor"])

    assert len(set(get_ids(page_read_between_uploads["seasons"] + next_page["seasons"]))) == Season.objects.count()


def test_second_of_two_accounts_inserting_one_id_gets_id_conflict(
    goaltender, goaltender_client, stranger_client, second_connection
):
    season, unrelated_season = build_season(name="First"), build_season()
    with transaction.atomic():
        upload_records(goaltender_client, seasons=[season])
        second_upload = second_connection.submit(
            post_sync, stranger_client, seasons=[season | {"name": "Second"}, unrelated_season]
        )
        wait_until(is_blocking_another_connection, "the second INSERT is blocked")

    assert get_rejection_codes(second_upload.result()) == {season["id"]: "id_conflict"}
    assert get_ids(second_upload.result()["seasons"]) == [unrelated_season["id"]]
    assert Season.objects.values_list("owner_id", "name").get(id=season["id"]) == (goaltender.id, "First")


def test_upload_during_account_deletion_returns_401(goaltender, goaltender_client, game, second_connection):
    second_phone = create_client(goaltender)
    with transaction.atomic():
        goaltender_client.delete("/me")
        upload = second_connection.submit(second_phone.post, "/sync", {"shots": [build_shot(game)]})
        wait_until(is_blocking_another_connection, "the upload is blocked")

    assert upload.result().status_code == 401


def test_upload_that_replaces_badges_does_not_deadlock_with_a_viewer_deletion(
    goaltender, goaltender_client, season, second_connection
):
    link = ActiveShareLinkFactory(owner=goaltender, viewer__achievement_alerts=True)
    viewer_client, game = create_client(link.viewer), build_final_game(season)
    upload_records(goaltender_client, games=[game], shots=build_saves(game, 1))
    streak_and_goal = [*build_saves(game, 10), build_shot(game, period="3", outcome="goal")]

    with transaction.atomic():
        # An account deletion locks its links, then deletes their alerts.
        ShareLink.objects.select_for_update().get()
        upload = second_connection.submit(goaltender_client.post, "/sync", {"shots": streak_and_goal})
        wait_until(is_blocking_another_connection, "the upload is blocked")
        deletion = viewer_client.delete("/me")

    assert (deletion.status_code, upload.result().status_code) == (204, 200)
