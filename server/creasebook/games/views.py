from collections.abc import Callable
from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework import status
from rest_framework.mixins import ListModelMixin
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import Serializer
from rest_framework.viewsets import GenericViewSet

from creasebook.accounts.authentication import get_request_user
from creasebook.accounts.permissions import require_goaltender
from creasebook.common.serializers import validate_body, validate_query
from creasebook.games import selectors, serializers
from creasebook.games.models import Game, Record, Season, ShotEvent
from creasebook.games.services.crud import create_record, delete_record, update_record
from creasebook.sharing.serializers import OwnerQuerySerializer


class RecordViewSet(ListModelMixin, GenericViewSet[Any]):
    model: type[Record]
    query_serializer_class: type[Serializer[Any]]
    write_serializer_class: type[Serializer[Any]]
    list_records: Callable[..., QuerySet[Any]]
    lookup_value_converter = "uuid"

    def get_queryset(self) -> QuerySet[Any]:
        return self.list_records(user=get_request_user(self.request), **validate_query(self.request, self.query_serializer_class))

    def retrieve(self, request: Request, pk: UUID) -> Response:
        return Response(self._serialize_record(pk))

    def create(self, request: Request) -> Response:
        owner = get_request_user(request)
        require_goaltender(owner)
        fields = validate_body(request, self.write_serializer_class)
        record_id = create_record(owner=owner, model=self.model, fields=fields)
        return Response(self._serialize_record(record_id), status=status.HTTP_201_CREATED)

    def update(self, request: Request, pk: UUID, partial: bool = False) -> Response:
        owner = get_request_user(request)
        record = selectors.get_writable_record(user=owner, model=self.model, record_id=pk)
        fields = validate_body(request, self.write_serializer_class, partial=partial)
        update_record(owner=owner, model=self.model, record_id=record.id, fields=fields)
        return Response(self._serialize_record(pk))

    def partial_update(self, request: Request, pk: UUID) -> Response:
        return self.update(request, pk, partial=True)

    def destroy(self, request: Request, pk: UUID) -> Response:
        delete_record(owner=get_request_user(request), model=self.model, record_id=pk)
        return Response(status=status.HTTP_204_NO_CONTENT)

    def _serialize_record(self, record_id: UUID) -> Any:
        record = selectors.get_readable_record(user=get_request_user(self.request), model=self.model, record_id=record_id)
        return self.get_serializer(record).data


def add_record_schema(viewset: type[RecordViewSet]) -> type[RecordViewSet]:
    """Declare the serializers of `viewset` in the OpenAPI schema."""
    update_schema = extend_schema(request=viewset.write_serializer_class)
    return extend_schema_view(
        list=extend_schema(parameters=[viewset.query_serializer_class]),
        create=extend_schema(request=viewset.write_serializer_class, responses={201: viewset.serializer_class}),
        update=update_schema,
        partial_update=update_schema,
    )(viewset)


@add_record_schema
class SeasonViewSet(RecordViewSet):
    model = Season
    serializer_class = serializers.SeasonSerializer
    query_serializer_class = OwnerQuerySerializer
    write_serializer_class = serializers.SeasonWriteSerializer
    list_records = staticmethod(selectors.list_seasons)


@add_record_schema
class GameViewSet(RecordViewSet):
    model = Game
    serializer_class = serializers.GameSerializer
    query_serializer_class = serializers.GameQuerySerializer
    write_serializer_class = serializers.GameWriteSerializer
    list_records = staticmethod(selectors.list_games)


@add_record_schema
class ShotViewSet(RecordViewSet):
    model = ShotEvent
    serializer_class = serializers.ShotEventSerializer
    query_serializer_class = serializers.ShotQuerySerializer
    write_serializer_class = serializers.ShotEventWriteSerializer
    list_records = staticmethod(selectors.list_shots)
