from django.urls import path

from creasebook.exports.views import ExportFileView, ExportListView, ExportView

urlpatterns = [
    path("exports", ExportListView.as_view()),
    path("exports/<uuid:pk>", ExportView.as_view()),
    path("exports/<uuid:pk>/file", ExportFileView.as_view()),
]
