from collections.abc import Mapping, Sequence, Set
from copy import copy
from uuid import UUID

from creasebook.games import limits
from creasebook.games.choices import RecordType
from creasebook.games.models import Game, Season, ShotEvent
from creasebook.games.rejections import FieldErrors, RejectionCode
from creasebook.games.services.change_set import ChangeSet
from creasebook.games.services.stored_records import StoredRecords, find_id_rejection

DETAIL_FIELDS = ("season_id", "opponent", "start_at", "home_away", "period_length_min", "period_count", "updated_at")
STATUS_FIELDS = ("status", "result", "minutes_played", "status_updated_at")


def save_games(changes: ChangeSet, games: Sequence[Game]) -> None:
    """Store each of `games` that is new, and merge the others with their stored versions."""
    if not games:
        return
    stored = StoredRecords(Game, changes.owner, {game.id for game in games})
    seasons = StoredRecords(Season, changes.owner, {game.season_id for game in [*games, *stored.owned.values()]})
    game_count = Game.objects.filter(owner=changes.owner).count()
    accepted: dict[UUID, Game] = {}
    for game in games:
        game.status_updated_at = game.updated_at
        current = accepted.get(game.id) or stored.owned.get(game.id)
        merged = _merge_game(current, game) if current else game
        if field_errors := _find_field_errors(game):
            changes.reject_fields(RecordType.GAME, game.id, field_errors)
        elif code := find_id_rejection(game.id, stored, merged.season_id, seasons):
            changes.reject_record(RecordType.GAME, game.id, code)
        elif current is None and game_count >= limits.MAX_GAMES_PER_OWNER:
            changes.reject_record(RecordType.GAME, game.id, RejectionCode.LIMIT_EXCEEDED)
        elif current is None:
            game_count += 1
            accepted[game.id] = game
        elif merged is not current:
            accepted[game.id] = merged
    changes.mark_games_changed(accepted.values())
    stored.write_records(accepted.values())


def delete_games(changes: ChangeSet, confirmed_shot_ids_by_game_id: Mapping[UUID, Set[UUID]]) -> None:
    """Delete each game unless it has a shot that the user did not confirm. An unknown id gets a tombstone too."""
    if not confirmed_shot_ids_by_game_id:
        return
    stored = StoredRecords(Game, changes.owner, confirmed_shot_ids_by_game_id.keys())
    shots = ShotEvent.objects.filter(game_id__in=stored.owned).values_list("id", "game_id")
    conflicting_ids = {game_id for shot_id, game_id in shots if shot_id not in confirmed_shot_ids_by_game_id[game_id]}
    accepted_ids: set[UUID] = set()
    for game_id in confirmed_shot_ids_by_game_id:
        if game_id in stored.foreign_ids:
            changes.reject_record(RecordType.GAME, game_id, RejectionCode.ID_CONFLICT)
        elif game_id in conflicting_ids:
            changes.reject_record(RecordType.GAME, game_id, RejectionCode.DELETION_CONFLICT)
        elif game_id not in stored.deleted_ids:
            accepted_ids.add(game_id)
    delete_games_unconditionally(changes, accepted_ids)


def delete_games_unconditionally(changes: ChangeSet, game_ids: Set[UUID]) -> None:
    """Replace the games and all their shots with one tombstone per game."""
    games = Game.objects.filter(owner=changes.owner, id__in=game_ids)
    changes.has_final_game_changes |= any(game.is_final for game in games)
    games.delete()
    changes.create_tombstones(RecordType.GAME, game_ids)


def _find_field_errors(game: Game) -> FieldErrors:
    if not game.is_final:
        return {}
    values = {"result": game.result, "minutesPlayed": game.minutes_played}
    return {name: [f"{name} is required when status is final."] for name, value in values.items() if value is None}


def _merge_game(current: Game, incoming: Game) -> Game:
    """Return the merged version, which is `current` itself if `incoming` wins no field. A tie keeps `current`.

    The later updated_at wins DETAIL_FIELDS. The further status, then the later status_updated_at, wins STATUS_FIELDS.
    """
    winning_fields: list[str] = []
    if incoming.updated_at > current.updated_at:
        winning_fields += DETAIL_FIELDS
    if (incoming.status_index, incoming.status_updated_at) > (current.status_index, current.status_updated_at):
        winning_fields += STATUS_FIELDS
    if not winning_fields:
        return current
    merged = copy(current)
    for field_name in winning_fields:
        setattr(merged, field_name, getattr(incoming, field_name))
    return merged
