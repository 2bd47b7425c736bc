from django.core.management import call_command
from django.db import connection
from django.db.migrations.loader import MigrationLoader

from creasebook.games.tests.payloads import BASE_TIME, post_sync


def test_migration_keeps_the_rows_written_before_net_zones(goaltender, goaltender_client):
    # PostgreSQL cannot alter a table that has deferred constraint checks pending in the test's transaction.
    connection.cursor().execute("SET CONSTRAINTS ALL IMMEDIATE")
    call_command("migrate", "games", "0001_initial", verbosity=0)
    old_apps = MigrationLoader(connection).project_state(("games", "0001_initial")).apps

    def create_row(model_name, **fields):
        return old_apps.get_model("games", model_name).objects.create(owner_id=goaltender.id, updated_at=BASE_TIME, **fields)

    season = create_row("Season", name="U13", start_date="2025-09-01", end_date="2026-04-30", created_at=BASE_TIME, revision=1)
    game_fields = {"opponent": "Ravens", "home_away": "home", "shots": 1, "goals_against": 1, "revision": 2}
    game = create_row("Game", season=season, start_at=BASE_TIME, status_updated_at=BASE_TIME, **game_fields)
    create_row("ShotEvent", game=game, period="2", x=0.25, y=0.9, outcome="goal", shot_type="slap", created_at=BASE_TIME)

    call_command("migrate", verbosity=0)

    response = post_sync(goaltender_client)
    (stored_game,) = response["games"]
    (stored_shot,) = stored_game["shotEvents"]
    assert (response["seasons"][0]["name"], stored_game["opponent"], stored_game["goalsAgainst"]) == ("U13", "Ravens", 1)
    assert [stored_shot[name] for name in ("period", "x", "y", "shotType", "netZone")] == ["2", 0.25, 0.9, "slap", None]
