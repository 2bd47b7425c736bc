from creasebook.accounts.models import User
from creasebook.games.choices import RecordType
from creasebook.games.models import Game, Season, ShotEvent
from creasebook.games.rejections import Rejection
from creasebook.games.services.change_set import ChangeSet, commit_changes
from creasebook.games.services.games import delete_games, save_games
from creasebook.games.services.seasons import delete_seasons, save_seasons
from creasebook.games.services.shots import delete_shots, save_shots
from creasebook.sync.selectors import JsonObject, get_change_page, require_valid_cursor
from creasebook.sync.uploads import Upload, get_validated_fields


def sync_records(*, owner: User, upload: Upload) -> tuple[JsonObject, list[Rejection]]:
    """Apply `upload`. Return the changes after its cursor plus the seasons and games that it names, and its rejections."""
    require_valid_cursor(owner, upload.cursor)
    rejections = upload.get_validation_rejections()
    game_ids = upload.get_named_game_ids()
    if upload.has_items:
        changes = commit_changes(owner, lambda changes: _apply_upload(changes, upload))
        rejections += changes.rejections
        game_ids |= changes.changed_game_ids
    page = get_change_page(owner.id, upload.cursor, named_season_ids=upload.get_named_season_ids(), named_game_ids=game_ids)
    return page, rejections


def _apply_upload(changes: ChangeSet, upload: Upload) -> None:
    """Shot deletions come first so that they free capacity; other deletions come last so that they see moved games."""
    owner = changes.owner
    deletions = {record_type: get_validated_fields(upload.get_deletions(record_type)) for record_type in RecordType}
    delete_shots(changes, {deletion["id"] for deletion in deletions[RecordType.SHOT]})
    save_seasons(changes, [Season(owner=owner, **fields) for fields in get_validated_fields(upload.seasons)])
    save_games(changes, [Game(owner=owner, **fields) for fields in get_validated_fields(upload.games)])
    save_shots(changes, [ShotEvent(owner=owner, **fields) for fields in get_validated_fields(upload.shots)])
    delete_games(changes, {deletion["id"]: set(deletion.get("shot_ids", [])) for deletion in deletions[RecordType.GAME]})
    delete_seasons(changes, {deletion["id"] for deletion in deletions[RecordType.SEASON]})
