from django.urls import path

from creasebook.sync.views import ChangesView, SyncView

urlpatterns = [
    path("sync", SyncView.as_view()),
    path("changes", ChangesView.as_view()),
]
